rules_version = '2';

// Whatever is not allowed here is denied. The functions use the Admin SDK, which these rules do not bind.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // Records are made only by recordBackup, so that no client can skip its check.
      match /backups/{backupId} {
        allow read, delete: if isOwner();
      }

      match /entitlement/current {
        allow get: if isOwner();
      }
    }
  }
}
