/** Gives the app's origin one busy, photo-like JPEG under each of these names. */
export const storePhotos = (page, names, size = { width: 1600, height: 1200 }) =>
  page.evaluate(
    async ([wanted, { width, height }]) => {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d');
      for (let patch = 0; patch < 20_000; patch++) {
        pen.fillStyle = `hsl(${patch * 37} 40% ${30 + (patch % 50)}%)`;
        pen.fillRect((patch * 7919) % width, (patch * 104_729) % (height - 7), 14, 14);
      }
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
      const opening = indexedDB.open('declutter.photos', 1);
      opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction('photos', 'readwrite');
      for (const name of wanted) transaction.objectStore('photos').put(blob, name);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    [names, size],
  );
