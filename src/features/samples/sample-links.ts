import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Share from 'lucide-react-native/icons/share';

import { sampleStrings } from '@/core/i18n/samples';

/** The props of a Button or an ActionTile; the sample's status decides which one shows it. */
type Link = { icon: LucideIcon; label: string; onPress: () => void };

export function createCrossDateLink(id: string): Link {
  return {
    icon: Activity,
    label: sampleStrings.actions.crossDate,
    onPress: () => router.push(`/choose-masters?sampleId=${id}`),
  };
}

export function createExportLink(id: string): Link {
  return {
    icon: Share,
    label: sampleStrings.actions.export,
    onPress: () => router.push(`/export?sampleId=${id}`),
  };
}
