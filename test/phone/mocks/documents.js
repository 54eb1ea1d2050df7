/* eslint-env jest */
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
