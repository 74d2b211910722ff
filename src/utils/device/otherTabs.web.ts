const tabs = new BroadcastChannel('trip-cost');

tabs.onmessage = () => location.reload();

/** They share this tab's storage, and would otherwise go on showing records that have left it. */
export const restartOtherTabs = (): void => tabs.postMessage('restart');
