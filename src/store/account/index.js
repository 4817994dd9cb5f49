export { deleteAccount } from './deleteAccount';
export { exportPersonalData } from './exportPersonalData';
export * from './signIn';
export { signOutAccount } from './signOut';
