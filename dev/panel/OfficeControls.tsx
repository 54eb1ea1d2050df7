import { useStore } from 'zustand';
import { contactsPermission } from '../standIns/office/addressBook';

export function OfficeControls() {
  const { isGranted } = useStore(contactsPermission);
  return (
    <fieldset>
      <legend>Contacts</legend>
      <label>
        <input
          type="checkbox"
          checked={isGranted}
          onChange={event => contactsPermission.setState({ isGranted: event.target.checked })}
        />
        Grant the contacts permission
      </label>
    </fieldset>
  );
}
