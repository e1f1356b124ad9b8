/** Settles as `promise` does, or rejects with `timeoutError` after `timeoutMs`. */
export default function withTimeout(promise, timeoutMs, timeoutError) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(timeoutError), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
