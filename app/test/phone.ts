import { File, Paths } from 'expo-file-system';

const fresh = () => ({
  keychain: new Map(),
  languageTags: ['en-US'],
  allowed: { camera: true, library: true },
  /** What the picker hands over: a file's name, null for closing it, or an Error. */
  picks: 'picture.jpg',
  /** What Android kept when it killed the app behind the camera. */
  orphan: null,
  /** The picture's upright size, or an Error where the phone cannot decode it. */
  decodes: { width: 3000, height: 4000 },
  edits: [],
  clipboard: '',
});

/** The phone around the app, as the native modules' stand-ins show it. */
export const phone = { ...fresh(), reset: () => Object.assign(phone, fresh()) };

function writeFile(name) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array([1, 2, 3]));
  return file.uri;
}

async function pickerResult(name) {
  if (name instanceof Error) throw name;
  return name ? { canceled: false, assets: [{ uri: writeFile(name) }] } : { canceled: true, assets: null };
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: phone.allowed.camera }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: phone.allowed.library }),
  launchCameraAsync: () => pickerResult(phone.picks),
  launchImageLibraryAsync: () => pickerResult(phone.picks),
  getPendingResultAsync: async () => phone.orphan && pickerResult(phone.orphan),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate() {
      const edit = {};
      const saveAsync = async ({ format }) => {
        phone.edits.push({ ...edit, format });
        return { uri: writeFile(`edited.${format}`) };
      };
      const context = {
        crop: (crop) => ((edit.crop = crop), context),
        resize: (resize) => ((edit.resize = resize), context),
        renderAsync: async () =>
          phone.decodes instanceof Error ? Promise.reject(phone.decodes) : { ...phone.decodes, saveAsync },
      };
      return context;
    },
  },
};

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const localization = {
  getLocales: () => phone.languageTags.map((languageTag) => ({ languageTag, currencyCode: 'USD' })),
};

export const clipboard = { getStringAsync: async () => phone.clipboard };
