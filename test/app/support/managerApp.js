import { act, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { renderApp } from './renderApp';

const DEFAULT_WINDOW = Dimensions.get('window');
const DESKTOP_WINDOW = { ...DEFAULT_WINDOW, width: 1280, height: 800 };

/** Renders the app for the company's manager, and opens a link to `path`. */
export const renderManagerApp = async (company, path, { isDesktop = false } = {}) => {
  act(() => Dimensions.set({ window: isDesktop ? DESKTOP_WINDOW : DEFAULT_WINDOW }));
  await renderApp(company, company.manager);
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: `mendward://${path}` }));
};

export const findButton = (name) => screen.findByRole('button', { name });
