import type { IncomingFiles } from '../../models';
import { openBrowserFile } from '../files';

function handleDragOver(event: DragEvent): void {
  if (event.dataTransfer?.types.includes('Files')) {
    // Marks the window as a drop target. Otherwise the browser navigates to the file.
    event.preventDefault();
  }
}

export const droppedFiles: IncomingFiles = {
  subscribe(listener) {
    function handleDrop(event: DragEvent): void {
      const file = event.dataTransfer?.files[0];
      if (file) {
        event.preventDefault();
        listener(async () => openBrowserFile(file));
      }
    }
    window.addEventListener('dragover', handleDragOver);
    window.addEventListener('drop', handleDrop);
    return () => {
      window.removeEventListener('dragover', handleDragOver);
      window.removeEventListener('drop', handleDrop);
    };
  },
};
