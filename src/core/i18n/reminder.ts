export const reminderStrings = {
  channelName: 'Session reminder',
  message: (unfinishedCount: number): string => `Unfinished samples: ${unfinishedCount}`,
};
