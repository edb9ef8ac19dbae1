import {PermissionsAndroid, Platform} from 'react-native';

const NOTIFICATION_PROMPT_API_LEVEL = 33;

/**
 * Returns a function that shows the notification prompt. It resolves to false if Android has no
 * prompt to show: before API 33, once granted, or once blocked.
 */
export function createNotificationPrompt() {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  let previousResult = null;

  return async () => {
    if (Platform.Version < NOTIFICATION_PROMPT_API_LEVEL) return false;
    if (await PermissionsAndroid.check(PERMISSIONS.POST_NOTIFICATIONS)) return false;
    const result = await PermissionsAndroid.request(PERMISSIONS.POST_NOTIFICATIONS);
    // The second refusal also reports NEVER_ASK_AGAIN, although its prompt was shown.
    const wasShown = result !== RESULTS.NEVER_ASK_AGAIN || previousResult === RESULTS.DENIED;
    previousResult = result;
    return wasShown;
  };
}
