/** Publishes the widget snapshot. */
export function startWidgetSync() {}
