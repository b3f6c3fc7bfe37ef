rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Owners write through the functions. A direct write would skip validation and the sync
    // sequence, and could grant premium, so no rule allows one.
    match /users/{userId}/{document=**} {
      allow read: if request.auth != null && request.auth.uid == userId;
    }
  }
}
