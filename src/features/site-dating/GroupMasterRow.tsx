import { router } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';

import { Divider } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { siteDatingStrings as strings } from '@/core/i18n/site-dating';
import type { OwnMasterMembers } from '@/db/site-dating-repository';
import type { SiteGroup } from '@/domain/site-dating/types';
import { canSaveAsMaster } from '@/domain/site-review/review';

type GroupMasterRowProps = {
  group: SiteGroup;
  ownMasters: OwnMasterMembers[];
  disabled: boolean;
  onSave: () => void;
};

function isMasterOfGroup(master: OwnMasterMembers, { chronology, members }: SiteGroup): boolean {
  return (
    master.firstYear === chronology.firstYear &&
    master.memberSampleIds.length === members.length &&
    members.every(({ sampleId }) => master.memberSampleIds.includes(sampleId))
  );
}

/** Offers to save the group's chronology, or opens the master that was saved from it. */
export function GroupMasterRow({
  group,
  ownMasters,
  disabled,
  onSave,
}: GroupMasterRowProps): ReactElement | null {
  if (!canSaveAsMaster(group)) return null;
  const master = ownMasters.find((ownMaster) => isMasterOfGroup(ownMaster, group));
  return (
    <>
      <Divider />
      <ListRow
        icon={LibraryBig}
        title={master ? strings.group.savedAsMaster : strings.group.saveAsMaster}
        detail={master?.name}
        disabled={disabled && !master}
        onPress={master ? () => router.push(`/master/${master.id}`) : onSave}
      />
    </>
  );
}
