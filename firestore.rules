rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      allow read: if request.auth.uid == uid;

      match /quotas/{day} {
        allow read: if request.auth.uid == uid;
      }
    }
  }
}
