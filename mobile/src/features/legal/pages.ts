/** The privacy page and the terms, as text by heading. */
export type Page = Record<string, string>

export const PRIVACY: Page = {
  'What is kept':
    'Your email, your time zone, your answers and reminder settings, your rooms, tasks, steps and plans, what you ticked and when, and whether you subscribe. Your password goes only to the sign-in service.',
  'Where it is kept':
    "On this device first. With an account, also on Sunpatch's server, which runs on Google's Firebase. No other user can read it.",
  'The helper':
    'Plan my day, Panic clean mode and Break it down send an AI model some of your room names, task titles and steps, your energy and time, and what you asked to avoid. Your email is never sent. The free features send it nothing.',
  Photos:
    'A photo for Scan my mess is shrunk, stripped of its location and camera details, sent once and discarded. Only the steps that you choose to save are kept.',
  'What is never done':
    'There are no ads, no analytics and no trackers. Nothing about you is sold.',
  'Removing things':
    'A room, task or step that you delete can be brought back for 30 days. After that it is out of sight, and stays in your account and its export until you delete the account.',
  'Signing out':
    'Your things stay on this device, out of sight, until you sign in again. That way nothing unsynced is lost.',
  'Your choices':
    'Export my data gives you all of it in one file. Delete account erases it from the server and from this device. Both are in Settings, and both are free.',
}

export const TERMS: Page = {
  'What Sunpatch is':
    'A coach for household chores. It does not give medical advice, and it does not diagnose or treat anything.',
  'Your things':
    'What you write stays yours. Sunpatch stores it only to show it to you and to run the features that you ask for.',
  'Cleaning safely':
    "Steps are suggestions, and those from the helper are written by an AI model that can be wrong. Follow each product's label, use one product at a time, and skip anything that does not feel safe for your body.",
  Premium:
    "Premium is a monthly or annual subscription, billed by your device's store at the price shown before you buy. A free trial turns into a paid subscription when it ends. It renews until you cancel it in the store, and then lasts to the end of the paid period. Refunds follow the store's rules.",
  'The helper':
    'It answers up to 60 requests a day. Past that, or when it cannot be reached, you get a simple list instead.',
  Leaving:
    'When premium ends, everything you saved stays. You can delete your account at any time in Settings. That does not cancel a subscription, which only the store can do.',
}
