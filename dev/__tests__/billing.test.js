import createFakeBilling from '../billing';

test('has no offers by default', async () => {
  expect(await createFakeBilling().getOffers()).toEqual([]);
});

test('restores what was purchased', async () => {
  const billing = createFakeBilling([{ id: 'monthly' }]);

  await billing.purchase('monthly');

  expect(await billing.restore()).toEqual([{ offerId: 'monthly' }]);
});

test('refuses to purchase an unknown offer', async () => {
  await expect(createFakeBilling().purchase('monthly')).rejects.toThrow('No offer has id=monthly');
});
