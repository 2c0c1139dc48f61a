import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { ToastHost } from '../src/components/common';

/** Renders one component inside the providers that every screen has. */
export function renderInApp(element) {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>
      <NavigationContainer>{children}</NavigationContainer>
      <ToastHost />
    </QueryClientProvider>
  );
  return { client, ...render(element, { wrapper }) };
}
