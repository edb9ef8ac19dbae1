/** In onboarding order. Each `name` is a field of the device state's `permissions`. */
export const PERMISSIONS = [
  {name: 'overlay', icon: 'overlay', isRequired: true, canBeRestricted: true},
  {name: 'usageAccess', icon: 'apps', isRequired: false, canBeRestricted: true},
  {name: 'notifications', icon: 'notification', isRequired: false, canBeRestricted: false},
];
