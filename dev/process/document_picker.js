/** The picker of createFakeDocuments that downloads and picks real files. */
export const BROWSER_DOCUMENT_PICKER = {
  saveFile({name, bytes}) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([bytes]));
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const [file] = input.files;
    return file
      ? {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())}
      : null;
  },
};
