import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle } from 'react';

export const camera = {
  permission: { granted: true, canAskAgain: true },
  /** What the lens sees, as a JPEG in base64. */
  scene: '',
};

/** A picture here is a file that holds its own size, such as "3000x4000". */
function savePicture(size: string) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.jpg`);
  file.create();
  file.write(size);
  return { uri: file.uri, base64: btoa(size) };
}

const ask = async () => camera.permission;

export const expoCamera = {
  useCameraPermissions: () => [camera.permission, ask, ask],
  CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ ...savePicture('3000x4000'), base64: camera.scene }),
    }));
    useEffect(() => onCameraReady?.(), []);
    return null;
  },
};

export const expoImagePicker = {
  launchCameraAsync: async () => ({ assets: [savePicture('3000x4000')] }),
};

function manipulate(uri: string) {
  let [width, height] = new File(uri).textSync().split('x').map(Number);
  const release = () => undefined;
  return {
    release,
    crop: (area) => ({ width, height } = area),
    resize(to) {
      [width, height] = [
        to.width ?? (width * to.height) / height,
        to.height ?? (height * to.width) / width,
      ];
    },
    renderAsync: async () => ({
      width,
      height,
      release,
      saveAsync: async () => savePicture(`${width}x${height}`),
    }),
  };
}

export const expoImageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};
