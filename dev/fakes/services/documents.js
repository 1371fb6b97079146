import {DOCUMENT_STATUSES} from '../../../src/utils/document_statuses';

const createResult = (status, name = null, text = null) => ({
  status,
  name,
  text,
});

/** Saves to phone.state.documentFile, and picks that file. */
function createMemoryPicker(phone) {
  return {
    saveFile: documentFile => phone.updateState({documentFile}),
    pickFile: async () => phone.state.documentFile,
  };
}

// As in DocumentTransfer.kt, a byte order mark stays and a truncated last
// character is dropped.
function decodeFile({name, bytes}) {
  const decoder = new TextDecoder('utf-8', {fatal: true, ignoreBOM: true});
  try {
    const text = decoder.decode(bytes, {stream: true});
    return createResult(DOCUMENT_STATUSES.completed, name, text);
  } catch {
    return createResult(DOCUMENT_STATUSES.notUtf8);
  }
}

/**
 * picker is {saveFile(file), pickFile()}, where a file is {name, bytes} and
 * pickFile resolves with null for a cancellation.
 */
export function createFakeDocuments(phone, picker = createMemoryPicker(phone)) {
  const getStatus = () =>
    phone.state.hasActivity
      ? phone.state.documentStatus
      : DOCUMENT_STATUSES.unavailable;

  return {
    async saveDocument({name, text}) {
      if (getStatus() !== DOCUMENT_STATUSES.completed) {
        return createResult(getStatus());
      }
      picker.saveFile({name, bytes: new TextEncoder().encode(text)});
      return createResult(DOCUMENT_STATUSES.completed, name);
    },

    async openDocument(maxByteCount) {
      if (getStatus() !== DOCUMENT_STATUSES.completed) {
        return createResult(getStatus());
      }
      const file = await picker.pickFile();
      if (file === null) {
        return createResult(DOCUMENT_STATUSES.cancelled);
      }
      return file.bytes.length > maxByteCount
        ? createResult(DOCUMENT_STATUSES.tooLarge)
        : decodeFile(file);
    },
  };
}
