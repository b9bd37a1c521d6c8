// A phone moves the focus itself; focus.web.js does so for a browser.
export const catchLostFocus = () => {};
export const enterScreen = () => {};
export const letKeysScroll = () => {};
export const stepAmongTabs = () => {};

/** A phone does not tell. */
export const hasArrivedByKeys = () => false;
