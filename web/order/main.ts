import './styles.css';
import type { ClientOrder } from '@/domain/orders/clientLink';
import { buildMessagePage, buildOrderPage, type Page } from './views';

/** firebase.json rewrites this path to the callable of the same name. */
const CLIENT_ORDER_PATH = '/api/getClientOrder';

async function fetchOrder(token: string): Promise<ClientOrder | null> {
  const response = await fetch(CLIENT_ORDER_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { token } }),
  });
  if (!response.ok) {
    throw new Error(`POST ${CLIENT_ORDER_PATH} returned status ${response.status}`);
  }
  const { result }: { result: { order: ClientOrder | null } } = await response.json();
  return result.order;
}

function showPage({ title, body }: Page): void {
  document.title = title;
  (document.querySelector('main') as HTMLElement).innerHTML = body.markup;
}

async function loadOrder(): Promise<void> {
  showPage(buildMessagePage('loading'));
  try {
    const order = await fetchOrder(window.location.hash.slice(1));
    showPage(order ? buildOrderPage(order) : buildMessagePage('notFound'));
  } catch {
    showPage(buildMessagePage('failed'));
  }
}

// Opening another link in this tab changes only the fragment, which does not load the page again.
window.addEventListener('hashchange', () => window.location.reload());
loadOrder();
