import { expect, test } from './support/test';

const panelOf = page =>
  page.getByRole('complementary', { name: 'Control panel' });

const choose = (page, name, label) =>
  panelOf(page)
    .getByRole('combobox', { name, exact: true })
    .selectOption({ label });

const press = (page, name) =>
  panelOf(page).getByRole('button', { name }).click();

test.describe('the control panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('stands beside a phone and says which model answers', async ({
    page,
    phone,
  }) => {
    await page.goto('/');

    await expect(phone.button('Skip')).toBeVisible();
    await expect(panelOf(page)).toContainText('stand-in model is answering');
    expect(await phone.app.boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });

  test('changes the plan and the count at once', async ({ page, phone }) => {
    await phone.launch();
    await choose(page, 'Questions used', '99');
    await expect(phone.app).toContainText('1 question left today');

    await choose(page, 'Plan', 'Past due');
    await phone.tap('Choose screenshot');
    await expect(phone.button('Fix payment')).toBeVisible();
  });

  test('scripts the next answer, and then lets the model answer', async ({
    page,
    phone,
  }) => {
    await phone.launch();
    await choose(page, 'Next answer', 'Server error (503)');
    await press(page, 'Share a picture in');
    await phone.pickSample('form-en');
    await phone.tap('Send');
    await phone.tap('Retry');

    await expect(phone.app).toContainText('Step 1 of 3');
    await expect(phone.caption).toBeVisible();
    expect(phone.asks()).toHaveLength(2);
  });

  test('cuts the network, and keeps its settings over a relaunch', async ({
    page,
    phone,
  }) => {
    await phone.launch();
    await panelOf(page).getByLabel('Offline').check();
    await expect(phone.app).toContainText('No internet connection');
    await choose(page, 'Language', '日本語');
    await phone.relaunch();

    await expect(phone.button('設定')).toBeVisible();
    await expect(page.evaluate(() => fetch('/v1/usage'))).rejects.toThrow(
      'Failed to fetch',
    );
  });

  test('installs afresh, with a new id and no plan', async ({
    page,
    phone,
  }) => {
    await phone.launch();
    const firstId = await phone.installId();
    await press(page, 'Fresh install');

    await expect(phone.button('Skip')).toBeVisible();
    expect(await phone.installId()).not.toBe(firstId);
    expect(await phone.serverState()).toMatchObject({ status: 'none' });
  });
});

test('a narrow window is all app, with the panel behind the status bar', async ({
  page,
  phone,
}) => {
  await phone.launch();
  expect(await phone.app.boundingBox()).toMatchObject(page.viewportSize());
  await expect(panelOf(page)).toBeHidden();

  await page.getByRole('button', { name: 'Preview controls' }).click();
  await panelOf(page).getByLabel('Offline').check();
  await press(page, 'Hide controls');
  await expect(phone.app).toContainText('No internet connection');
});
