/** A failed request to the notification server. It keeps no reference to the request. */
export class NotificationServerError extends Error {
  /**
   * @param {object} details
   * @param {string} details.code The API's error code, or `unreachable` without one.
   * @param {number | null} [details.status]
   */
  constructor({ code, status = null }) {
    super(`Notification server request failed: code=${code} status=${status}`);
    this.name = 'NotificationServerError';
    this.code = code;
    this.status = status;
  }
}
