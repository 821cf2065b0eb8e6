import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { useTheme } from '@/core/theme/theme';

type TaskRowProps = {
  title: string;
  detail: string | undefined;
  icon: LucideIcon;
  isPending: boolean;
  onPress: () => void;
};

/** Starts a task, and shows a spinner in place of its icon while the task runs. */
export function TaskRow({ title, detail, icon, isPending, onPress }: TaskRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      detail={detail}
      aria-busy={isPending}
      onPress={() => onPress()}
      trailing={
        isPending ? (
          <ActivityIndicator color={colors.actionFill} />
        ) : (
          <Icon icon={icon} color="actionFill" />
        )
      }
    />
  );
}
