import { render, screen } from '@testing-library/react-native';
import { PageView } from './PageView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

test('the preview runs no scripts and follows no links', async () => {
  await render(<PageView html="<p>Invoice</p>" />);
  const {
    source,
    javaScriptEnabled,
    onShouldStartLoadWithRequest: mayLoad,
  } = screen.getByLabelText('Preview').props;
  expect({ source, javaScriptEnabled }).toEqual({
    source: { html: '<p>Invoice</p>' },
    javaScriptEnabled: false,
  });
  expect([mayLoad({ url: 'about:blank' }), mayLoad({ url: 'https://pay.example.com' })]).toEqual([
    true,
    false,
  ]);
});
