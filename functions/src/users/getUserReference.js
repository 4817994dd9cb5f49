export function getUserReference(firestore, uid) {
  return firestore.collection('users').doc(uid);
}
