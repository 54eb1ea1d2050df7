rules_version = '2';

// Clients write only their own user and device documents. Everything in a workshop is written by
// Cloud Functions. A path with no rule is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Any field outside `clientFields` is server-owned.
    function changesOnly(clientFields) {
      let previous = resource == null ? {} : resource.data;
      return request.resource.data.diff(previous).affectedKeys().hasOnly(clientFields);
    }

    function isOptionalString(field, maxLength) {
      let value = request.resource.data.get(field, '');
      return value is string && value.size() <= maxLength;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && changesOnly(['name'])
        && isOptionalString('name', 200);

      match /devices/{deviceId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && changesOnly(['pushToken', 'mutedKinds'])
          && isOptionalString('pushToken', 4096)
          && request.resource.data.get('mutedKinds', [])
            .hasOnly(['newOrder', 'lowStock', 'printFinished']);
      }
    }

    match /workshops/{workshopId} {
      function getFields(kind, id) {
        return get(/databases/$(database)/documents/workshops/$(workshopId)/$(kind)/$(id))
          .data.fields;
      }

      // Mirrors `assertVerifiedCaller` in functions/src/callable.ts.
      function isVerified() {
        let token = request.auth.token;
        return 'email' in token ? token.get('email_verified', false) : 'phone_number' in token;
      }

      function isActiveMember() {
        return request.auth != null
          && isVerified()
          && getFields('member', request.auth.uid).status == 'active';
      }

      function getAllSections() {
        return ['orders', 'stock', 'printers', 'calculator', 'clients', 'finance', 'settings', 'team'];
      }

      // Mirrors `read` in src/domain/records/kinds.ts; the rules tests compare the two.
      function getReadSections(kind) {
        return {
          'settings': getAllSections(),
          'logo': ['orders', 'settings'],
          'channel': ['calculator', 'orders', 'settings'],
          'machine': ['calculator', 'orders', 'stock', 'finance', 'printers'],
          'client': ['calculator', 'orders', 'clients', 'finance'],
          'match': ['calculator'],
          'draft': ['calculator'],
          'template': ['calculator', 'orders', 'stock'],
          'item': ['calculator', 'orders', 'stock', 'finance', 'printers'],
          'entry': ['calculator', 'orders', 'stock', 'finance', 'printers', 'clients'],
          'model': ['calculator', 'orders', 'stock'],
          'production': ['calculator', 'orders', 'stock', 'finance', 'printers', 'clients'],
          'label': ['stock', 'orders'],
          'marking': ['stock', 'orders'],
          'order': ['orders', 'clients', 'finance', 'printers'],
          'orderLine': ['orders', 'clients', 'finance', 'printers'],
          'payment': ['orders', 'clients', 'finance', 'printers'],
          'statusChange': ['orders'],
          'printJob': ['orders', 'printers'],
          'document': ['orders'],
          'documentLogo': ['orders'],
          'member': getAllSections(),
          'role': getAllSections()
        }.get(kind, []);
      }

      function canRoleRead(role, kind) {
        return role.seeMoney == true && role.sections.hasAny(getReadSections(kind));
      }

      // Raw records contain money, so operators and storekeepers read only through `pull`.
      function canReadRawRecords(kind) {
        let roleId = getFields('member', request.auth.uid).roleId;
        return roleId in ['owner', 'coowner']
          ? getReadSections(kind).size() > 0
          : !(roleId in ['operator', 'storekeeper']) && canRoleRead(getFields('role', roleId), kind);
      }

      match /sync/pulse {
        allow get: if isActiveMember();
      }

      match /{kind}/{recordId} {
        allow read: if isActiveMember()
          && canReadRawRecords(kind)
          && (kind != 'draft' || resource.data.by == request.auth.uid);
      }
    }
  }
}
