/** The arguments of device.performGlobalAction, which GlobalAction.kt lists. */
export const GLOBAL_ACTIONS = {
  back: 'back',
  lockScreen: 'lock_screen',
  notifications: 'notifications',
  quickSettings: 'quick_settings',
  recents: 'recents',
};

/** The arguments of device.sendMediaKey, which MediaKey.kt lists. */
export const MEDIA_KEYS = {
  playPause: 'play_pause',
  nextTrack: 'next_track',
  previousTrack: 'previous_track',
};
