/** Records what the app copies and shares in `shared`, and prints it. */
export function createFakeSharing() {
  const shared = [];
  async function recordShare(item) {
    shared.push(item);
    console.info('Shared:', item);
  }
  return {
    shared,
    copyText: (copiedText) => recordShare({ copiedText }),
    shareText: (message) => recordShare({ message }),
    shareFile: recordShare,
    async deleteSharedFiles() {
      shared.splice(0, Infinity, ...shared.filter((item) => !item.fileName));
    },
  };
}
