import {NativeModules} from 'react-native';

export function createDocumentsService() {
  const {BrimDocuments} = NativeModules;
  return {
    saveDocument: file => BrimDocuments.saveDocument(file),
    openDocument: maxByteCount => BrimDocuments.openDocument(maxByteCount),
  };
}
