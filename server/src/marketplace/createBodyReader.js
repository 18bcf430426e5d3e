import { finished } from 'node:stream/promises';

/**
 * Creates a reader that bounds the bytes held by all unfinished response bodies together. Beyond
 * the bound it abandons the largest body, so stalled large responses cannot starve ordinary ones.
 * @param {number} maxBufferedBytes
 */
export function createBodyReader(maxBufferedBytes) {
  const reads = new Set();
  let bufferedBytes = 0;

  function releaseRead(read) {
    if (reads.delete(read)) bufferedBytes -= read.byteCount;
  }

  function abandonRead(read, message) {
    releaseRead(read);
    read.body.destroy(new RangeError(message));
  }

  function addChunk(read, chunk) {
    if (!reads.has(read)) return;
    read.chunks.push(chunk);
    read.byteCount += chunk.length;
    bufferedBytes += chunk.length;
    if (read.byteCount > read.maxBytes) {
      abandonRead(read, `The response body exceeds maxBytes=${read.maxBytes}`);
    } else if (bufferedBytes > maxBufferedBytes) {
      const largestRead = [...reads].reduce((largest, other) =>
        other.byteCount > largest.byteCount ? other : largest,
      );
      abandonRead(largestRead, `Response bodies exceed maxBufferedBytes=${maxBufferedBytes}`);
    }
  }

  return {
    /**
     * @param {import('node:stream').Readable} body
     * @param {number} maxBytes
     * @returns {Promise<Buffer>} Rejects with a `RangeError` if either bound ends the read.
     */
    async readBody(body, maxBytes) {
      const read = { body, maxBytes, chunks: [], byteCount: 0 };
      reads.add(read);
      try {
        await finished(body.on('data', (chunk) => addChunk(read, chunk)));
        return Buffer.concat(read.chunks, read.byteCount);
      } finally {
        releaseRead(read);
        read.chunks = [];
      }
    },
  };
}
