export function ShopButton() {
  return null;
}
