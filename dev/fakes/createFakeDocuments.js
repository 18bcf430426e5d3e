import { createCallGate } from './createCallGate.js';

/** Creates a `Documents` that keeps files in memory and records what was shared. */
export function createFakeDocuments() {
  const gate = createCallGate();
  const filesByUri = new Map();
  const sharedFiles = [];
  let failingMethodName = null;

  const createCall = (methodName, handleCall) => async (argument) => {
    await gate.waitForRelease(methodName);
    if (methodName === failingMethodName) throw new Error(`${methodName} failed on request`);
    return handleCall(argument);
  };

  function saveFile(document) {
    const uri = `memory://${document.fileName}`;
    filesByUri.set(uri, { ...document, uri });
    return uri;
  }

  return {
    createPdf: createCall('createPdf', saveFile),
    createTextFile: createCall('createTextFile', saveFile),
    share: createCall('share', ({ uri, format }) => {
      if (!filesByUri.has(uri)) throw new RangeError(`No file has uri=${uri}`);
      sharedFiles.push({ ...filesByUri.get(uri), format });
    }),
    deleteAll: createCall('deleteAll', () => filesByUri.clear()),

    getFiles: () => [...filesByUri.values()],
    getSharedFiles: () => [...sharedFiles],
    holdCalls: (methodName = 'all') => gate.hold(methodName),
    setFailingMethod(methodName) {
      failingMethodName = methodName;
    },
  };
}
