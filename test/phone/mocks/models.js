/* eslint-env jest */
jest.mock('../../../src/services/phone/models/viewerPage.html', () => '<!doctype html>');

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  const postMessage = jest.fn();
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage }));
    return createElement('RNCWebView', { testID: 'web-view', ...props });
  }
  return { WebView, postMessage };
});
