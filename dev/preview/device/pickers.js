function chooseFile(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    function finishWith(file) {
      input.remove();
      resolve(file ? { status: 'picked', file } : { status: 'cancelled' });
    }
    input.addEventListener('change', () => finishWith(input.files[0]));
    input.addEventListener('cancel', () => finishWith(null));
    document.body.append(input);
    input.click();
  });
}

export async function takePhoto() {
  return localStorage.getItem('preview.camera') === 'denied' ? { status: 'denied' } : pickPhoto();
}

export function pickPhoto() {
  return chooseFile('image/*');
}

export function pickFile() {
  return chooseFile('');
}

/** Stands for a user who allows the camera in the phone's settings. */
export async function openSettings() {
  localStorage.removeItem('preview.camera');
}
