body {
  display: grid;
  grid-template: 1fr auto auto / minmax(0, 1fr);
  max-width: 640px;
  min-height: 100dvh;
  margin-inline: auto;
}

img {
  display: block;
  width: 100%;
  object-fit: cover;
}

h2 {
  font-size: 1rem;
}

ul {
  padding: 0;
  list-style: none;
}

footer {
  padding: 16px;
  text-align: center;
}

.caption {
  font-size: 0.8125rem;
  font-weight: 400;
}

.multiline {
  white-space: pre-line;
}

.section {
  display: grid;
  gap: 14px;
  margin: 16px;
}

.empty {
  gap: 4px;
  padding: 32px 24px;
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
}

.split-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--text);
  color: var(--background);
  font-size: 0.75rem;
  font-weight: 700;
}

.badge.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.action-bar {
  position: sticky;
  bottom: 0;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--background);
}

/* Shop page */

.banner {
  aspect-ratio: 5 / 2;
  overflow: hidden;
  background: linear-gradient(135deg, var(--accent), var(--accent-container));
}

.banner img,
.avatar img {
  height: 100%;
  min-height: 0;
}

.profile {
  display: grid;
  gap: 4px;
  margin: -44px 16px 0;
}

.profile .link-row {
  justify-content: start;
  margin-block: -4px -12px;
}

.avatar {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  overflow: hidden;
  border: 4px solid var(--background);
  border-radius: 50%;
  background: var(--accent) padding-box;
  color: var(--on-accent);
  font-size: 28px;
  font-weight: 700;
}

.products {
  display: grid;
  gap: 16px 12px;
}

.products.grid {
  grid-template-columns: repeat(auto-fill, minmax(min(170px, 45%), 1fr));
}

.product {
  position: relative;
  display: grid;
  align-content: start;
  gap: 8px 16px;
  color: var(--text);
}

.list .product {
  grid-template-columns: 120px 1fr;
  align-items: center;
}

.product img {
  aspect-ratio: 1;
  border-radius: 16px;
  background: var(--surface);
}

.product h3 {
  font: inherit;
}

.product .badge {
  position: absolute;
  top: 8px;
  left: 8px;
}

.price {
  color: var(--accent-text);
  font-weight: 700;
}

.sold-out img {
  filter: grayscale(1);
  opacity: 0.55;
}

.sold-out .price {
  color: var(--text-secondary);
}

/* Product page */

.gallery {
  display: flex;
  gap: 4px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}

/* The visible edge of the next image shows that the gallery scrolls. */
.gallery img {
  flex: 1 0 90%;
  min-width: 0;
  aspect-ratio: 1;
  background: var(--surface);
  scroll-snap-align: center;
}

.title-card {
  position: relative;
  display: grid;
  gap: 6px;
  margin: -32px 16px 20px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--background);
  box-shadow: 0 6px 20px rgb(16 21 46 / 10%);
}

/* With a mouse, the card must not cover the gallery's scrollbar. */
@media (pointer: fine) {
  .title-card {
    margin-top: 16px;
  }
}

.price-pill {
  padding: 6px 16px;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.0625rem;
  font-weight: 700;
}

.variants {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.variants li {
  padding: 6px 14px;
  border-radius: 10px;
  background: var(--surface);
  font-weight: 600;
}

.details li {
  padding-block: 10px;
  border-top: 1px solid var(--border);
}
