export { deleteAccount } from './deleteAccount';
export { exportPersonalData } from './exportPersonalData';
export { personalDataCleared } from './personalDataCleared';
export * from './signIn';
export { signOutAccount } from './signOut';
