import { useState } from 'react';
import { queryMailbox } from '../standIns/browser';

const MAX_ENTRY_COUNT = 5;

export function TeamControls() {
  const [lines, setLines] = useState<string[]>([]);

  async function loadMailbox() {
    try {
      const entries = await queryMailbox('channel', ['mail', 'sms']);
      const latestEntries = entries.slice(-MAX_ENTRY_COUNT).reverse();
      const entryLines = latestEntries.map(({ to, text }) => `To ${to}: ${text}`);
      setLines(entryLines.length > 0 ? entryLines : ['The mailbox is empty.']);
    } catch {
      setLines(['The Firestore emulator is not reachable.']);
    }
  }

  return (
    <fieldset>
      <legend>Mail and SMS sent by the emulators</legend>
      <button onClick={loadMailbox}>Check mailbox</button>
      <a href={`http://localhost:${window.location.port}`}>Open on localhost to try passkeys</a>
      {lines.map((line, index) => (
        <output key={index}>{line}</output>
      ))}
    </fieldset>
  );
}
