rules_version = '2';

// Whatever is not matched here, such as the cache and login codes, is closed to clients.
// Lengths allow two UTF-16 code units for each code point of the limits in functions/common.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Excludes guests, and anyone who registered an address without confirming it. The provider
    // is not checked: it stays 'anonymous' if the app died just after its guest was linked.
    function isConfirmedOwner(uid) {
      return isOwner(uid) && request.auth.token.get('email_verified', false) == true;
    }

    // An ID token outlives its account by up to an hour.
    function isNotDeleted(uid) {
      return !exists(/databases/$(database)/documents/accountDeletions/$(uid));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isOptionalInt(value) {
      return value == null || value is int;
    }

    function isLanguage(value) {
      return value is string && value.matches('[a-z]{2,4}(-[A-Za-z]{2,4})?');
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    // The order of isNewerRevision in src/store/records/revisions.js.
    function isNewerRevision(next, current) {
      return next.generation != current.generation
        ? next.generation > current.generation
        : next.isDeleted == current.isDeleted
          && (next.updatedAt != current.updatedAt
            ? next.updatedAt > current.updatedAt
            : next.revisionId > current.revisionId);
    }

    // A synced record is never deleted, only replaced by a tombstone that has no `fieldNames`.
    function canWriteRecord(uid, id, fieldNames) {
      let data = request.resource.data;
      let metadataNames = [
        'version', 'userId', 'isDeleted', 'generation', 'updatedAt', 'revisionId', 'syncedAt'
      ];
      return isConfirmedOwner(uid)
        && isId(id)
        && data.version == 1
        && data.userId == uid
        && data.isDeleted is bool
        && data.generation is int
        && data.updatedAt is int
        && isId(data.revisionId)
        && data.syncedAt == request.time
        && data.keys().hasOnly(data.isDeleted ? metadataNames : metadataNames.concat(fieldNames))
        && (resource == null || isNewerRevision(data, resource.data))
        && isNotDeleted(uid);
    }

    match /users/{uid} {
      function isValidProfileChange(changedNames) {
        let data = request.resource.data;
        return changedNames.hasOnly(['version', 'email', 'nativeLang', 'createdAt'])
          && data.version == 1
          && data.email == request.auth.token.get('email', null)
          && isLanguage(data.nativeLang)
          && data.createdAt is timestamp;
      }

      // The hour is RENEWAL_LEEWAY_MS of functions/common/plan.js.
      function isPro() {
        let path = /databases/$(database)/documents/users/$(uid);
        return exists(path)
          && get(path).data.get('plan', 'free') == 'pro'
          && get(path).data.planRenewsAt + duration.value(1, 'h') > request.time;
      }

      allow get: if isOwner(uid);
      allow create: if isOwner(uid)
        && isValidProfileChange(request.resource.data.keys())
        && isNotDeleted(uid);
      allow update: if isOwner(uid)
        && isValidProfileChange(request.resource.data.diff(resource.data).affectedKeys())
        && isNotDeleted(uid);

      match /quotas/{day} {
        allow read: if isOwner(uid);
      }

      match /translations/{id} {
        function isValidTranslation(data) {
          return data.kind in ['text', 'photo', 'voice', 'share', 'keyboard']
            && isLanguage(data.sourceLang)
            && (data.detectedLang == null || isLanguage(data.detectedLang))
            && isLanguage(data.targetLang)
            && isText(data.sourceText, 25000)
            && isText(data.resultText, 60000)
            && isOptionalText(data.romanization, 60000)
            && isText(data.missingTerms, 30000)
            && isOptionalText(data.blocks, 250000)
            && isOptionalText(data.imageUri, 255)
            && isOptionalInt(data.imageWidth)
            && isOptionalInt(data.imageHeight)
            && data.favourite is bool
            && data.createdAt is int;
        }

        allow read: if isConfirmedOwner(uid);
        allow create, update: if canWriteRecord(uid, id, [
            'kind', 'sourceLang', 'detectedLang', 'targetLang', 'sourceText', 'resultText',
            'romanization', 'missingTerms', 'blocks', 'imageUri', 'imageWidth', 'imageHeight',
            'favourite', 'createdAt'
          ])
          && (request.resource.data.isDeleted || isValidTranslation(request.resource.data));
      }

      match /conversationSessions/{sessionId} {
        function isValidSession(data) {
          return isLanguage(data.langA)
            && isLanguage(data.langB)
            && data.startedAt is int
            && isOptionalInt(data.endedAt);
        }

        allow read: if isConfirmedOwner(uid);
        allow create, update: if canWriteRecord(uid, sessionId, [
            'langA', 'langB', 'startedAt', 'endedAt'
          ])
          && (request.resource.data.isDeleted || isValidSession(request.resource.data));

        match /turns/{id} {
          function isValidTurn(data) {
            return data.sessionId == sessionId
              && data.speaker in ['A', 'B']
              && isText(data.sourceText, 10000)
              && isText(data.resultText, 30000)
              && isOptionalText(data.romanization, 60000)
              && isText(data.missingTerms, 30000)
              && data.createdAt is int;
          }

          allow read: if isConfirmedOwner(uid);
          allow create, update: if isId(sessionId)
            && canWriteRecord(uid, id, [
              'sessionId', 'speaker', 'sourceText', 'resultText', 'romanization', 'missingTerms',
              'createdAt'
            ])
            && (request.resource.data.isDeleted || isValidTurn(request.resource.data));
        }
      }

      match /glossaryEntries/{id} {
        function isTerm(value) {
          return isText(value, 200) && value.size() > 0;
        }

        function isValidEntry(data) {
          return isLanguage(data.sourceLang)
            && isLanguage(data.targetLang)
            && isTerm(data.sourceTerm)
            && isTerm(data.targetTerm)
            && isOptionalText(data.note, 1000)
            && data.enabled is bool
            && data.createdAt is int;
        }

        // An entry can only come into use in a commit that raises the counter on its behalf.
        function isCounted() {
          let path = /databases/$(database)/documents/users/$(uid)/counters/glossary;
          return getAfter(path).data.entryCount > (exists(path) ? get(path).data.entryCount : 0)
            && id in getAfter(path).data.changedIds;
        }

        allow read: if isConfirmedOwner(uid);
        allow create, update: if canWriteRecord(uid, id, [
            'sourceLang', 'targetLang', 'sourceTerm', 'targetTerm', 'note', 'enabled', 'createdAt'
          ])
          && (request.resource.data.isDeleted
            || (isValidEntry(request.resource.data)
              && ((resource != null && !resource.data.isDeleted) || isCounted())));
      }

      // `entryCount` is never below the number of entries, which enforces the free limit of 50.
      match /counters/glossary {
        function isAddition(data, previousCount) {
          return data.entryCount == previousCount + data.changedIds.size()
            && (data.entryCount <= 50 || isPro());
        }

        function isRemoval(data, previousCount) {
          let path = /databases/$(database)/documents/users/$(uid)/glossaryEntries/$(data.changedIds[0]);
          return data.entryCount == previousCount - 1
            && !get(path).data.isDeleted
            && getAfter(path).data.isDeleted;
        }

        function isValidCounterChange(data, previousCount) {
          return data.keys().hasOnly(['version', 'entryCount', 'changedIds'])
            && data.version == 1
            && data.entryCount is int
            && data.changedIds is list
            && data.changedIds.size() <= 100
            && data.changedIds.join('').size() <= 12800
            && (isAddition(data, previousCount) || isRemoval(data, previousCount));
        }

        allow get: if isConfirmedOwner(uid);
        allow create, update: if isConfirmedOwner(uid)
          && isValidCounterChange(
            request.resource.data,
            resource == null ? 0 : resource.data.entryCount
          )
          && isNotDeleted(uid);
      }
    }

    // Lets sync read the changed turns of all of a user's sessions in one query.
    match /{path=**}/turns/{id} {
      allow list: if isConfirmedOwner(resource.data.userId);
    }

    match /subscriptions/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
