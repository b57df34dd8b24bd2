import {screen} from '@testing-library/react-native';
import {
  buildId,
  buildMarketValuation,
  buildPriceIndexSeries,
  buildProperty,
} from '../../../test/builders';
import type {RenderAppOptions, TestApp} from '../../../test/renderApp';
import {chooseDate, fillFields, pressButton, pressControl} from '../../../test/screenActions';
import {openNewPropertyForm, openPropertyDetail} from '../../../test/screenSetup';

async function fillRequiredFields(): Promise<void> {
  await fillFields({
    Postcode: 'm202ab',
    'Address line': '2 Mill Lane',
    'Purchase price': '250 000',
    Deposit: '62500',
    'Monthly rent': '1250,50',
  });
  await pressControl('Semi', 'radio');
  await chooseDate('Purchase date', '2020-03-01');
}

async function openEditForm(options?: RenderAppOptions): Promise<TestApp> {
  const app = await openPropertyDetail(options);
  await pressButton('Edit property');
  return app;
}

async function deletePropertyElsewhere(app: TestApp): Promise<void> {
  app.account.properties.delete(buildId(1));
  app.account.deletedIds.add(buildId(1));
  await app.returnToForeground();
}

function getSaveButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', {name: 'Save property'});
}

describe('adding a property', () => {
  it('saves every field', async () => {
    const {account} = await openNewPropertyForm();
    await fillRequiredFields();
    await fillFields({
      'Buying costs': '9,000',
      'Your share': '50',
      'Monthly costs': '180',
      'Your own valuation': '£300,000',
      'Floor area (m²)': '82,5',
      'Improvement costs': '12000',
    });
    await pressButton('Bedrooms: one more');
    await pressControl('Company', 'radio');

    await pressButton('Save property');

    expect([...account.properties.values()]).toMatchObject([
      {
        postcode: 'M20 2AB',
        addressLine: '2 Mill Lane',
        type: 'semi',
        bedrooms: 3,
        purchaseDate: '2020-03-01',
        purchasePrice: 250_000,
        deposit: 62_500,
        purchaseCosts: 9_000,
        ownership: 'company',
        ownershipSharePct: 50,
        monthlyRent: 1250.5,
        monthlyCosts: 180,
        ownValue: 300_000,
        floorAreaM2: 82.5,
        improvementCosts: 12_000,
      },
    ]);
  });

  it('replaces the form with the new property', async () => {
    await openNewPropertyForm();
    await fillRequiredFields();

    await pressButton('Save property');

    expect(screen.getByRole('button', {name: 'Edit property'})).toBeOnTheScreen();
    expect(screen.queryByLabelText('Postcode', {includeHiddenElements: true})).toBeNull();
  });

  it('names what is missing when an empty form is saved', async () => {
    await openNewPropertyForm();

    await pressButton('Save property');

    expect(screen.getByText('Choose the type of property')).toBeOnTheScreen();
    expect(screen.getByText('Check: Postcode, Address line and 5 more')).toBeOnTheScreen();
  });

  it('enables Save again once every error is corrected', async () => {
    await openNewPropertyForm();
    await pressButton('Save property');

    await fillRequiredFields();

    expect(getSaveButton()).toBeEnabled();
  });

  it('shows no error on fields that the user has not reached', async () => {
    await openNewPropertyForm();

    await fillFields({Postcode: 'LS6 1AB', 'Purchase price': '100000'});

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it("clears the deposit's error when the price is raised", async () => {
    await openNewPropertyForm();
    await fillFields({'Purchase price': '25000', Deposit: '60000'});
    expect(screen.getByText("The deposit can't be more than the price")).toBeOnTheScreen();

    await fillFields({'Purchase price': '250000'});

    expect(getSaveButton()).toBeEnabled();
  });

  it('reports a failed save', async () => {
    const {device} = await openNewPropertyForm();
    await fillRequiredFields();
    device.keyValueStorage.remainingWriteCount = 0;

    await pressButton('Save property');

    expect(screen.getByText(/^We couldn't save that/)).toBeOnTheScreen();
  });

  it('saves the same values once on a retry after a failed save', async () => {
    const {account, device} = await openNewPropertyForm();
    await fillRequiredFields();
    device.keyValueStorage.remainingWriteCount = 0;
    await pressButton('Save property');

    device.keyValueStorage.remainingWriteCount = Infinity;
    await pressButton('Save property');

    expect([...account.properties.values()]).toMatchObject([{addressLine: '2 Mill Lane'}]);
  });

  it('blocks the save when another device fills the plan', async () => {
    const app = await openNewPropertyForm({tier: 'starter'});

    [1, 2].forEach(number =>
      app.account.properties.set(buildId(number), buildProperty({id: buildId(number)})),
    );
    await app.returnToForeground();

    expect(screen.getByText(/^Your plan has no room/)).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('leaving the form', () => {
  it('does not ask after a field was only visited', async () => {
    await openEditForm();
    await fillFields({'Monthly rent': '£1,000'});

    await pressButton('Close');

    expect(screen.queryByLabelText('Postcode')).toBeNull();
  });

  it('keeps unsaved changes when the user chooses to', async () => {
    await openEditForm();
    await fillFields({'Monthly rent': '1100'});

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('£1,100');
  });

  it('discards unsaved changes after confirmation', async () => {
    const {account} = await openEditForm();
    await fillFields({'Monthly rent': '1100'});

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Postcode')).toBeNull();
    expect(account.properties.get(buildId(1))?.monthlyRent).toBe(1000);
  });
});

describe('editing a property', () => {
  it('offers the indexed purchase price as the own valuation', async () => {
    const series = buildPriceIndexSeries();
    const {account} = await openPropertyDetail({
      priceIndexSeries: [series],
      marketValuations: [buildMarketValuation(buildProperty(), {priceIndexSeriesId: series.id})],
    });

    await pressButton(/Add your figure/);
    await pressButton('Save property');

    expect(account.properties.get(buildId(1))?.ownValue).toBe(215_000);
  });

  describe('while another device changes it', () => {
    async function editOnBothDevices(): Promise<TestApp> {
      const app = await openEditForm();
      await fillFields({'Monthly rent': '1100'});
      const updatedAt = '2027-01-10T09:30:00.000Z';
      app.account.properties.set(buildId(1), buildProperty({monthlyCosts: 275, updatedAt}));
      await app.returnToForeground();
      return app;
    }

    it('saves both changes', async () => {
      const {account} = await editOnBothDevices();

      await pressButton('Save property');

      expect(account.properties.get(buildId(1))).toMatchObject({
        monthlyRent: 1100,
        monthlyCosts: 275,
      });
    });

    it('still asks before leaving', async () => {
      await editOnBothDevices();

      await pressButton('Close');

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  });

  it('saves the details of a property that was deleted elsewhere as a new one', async () => {
    const app = await openEditForm();
    await fillFields({'Monthly rent': '1100'});
    await deletePropertyElsewhere(app);

    await pressButton('Save as a new property');

    expect([...app.account.properties.values()]).toMatchObject([
      {addressLine: '14 Albion Street', monthlyRent: 1100},
    ]);
  });

  it('blocks the save when a downgrade makes the property read-only', async () => {
    const olderProperties = [2, 3].map(number =>
      buildProperty({
        id: buildId(number),
        addressLine: `${number} Mill Lane`,
        createdAt: '2026-01-01T00:00:00.000Z',
      }),
    );
    const app = await openEditForm({properties: [...olderProperties, buildProperty()]});

    app.server.setTier(app.account, 'starter');
    await app.returnToForeground();

    expect(screen.getByText(/so it's read-only\. Upgrade, or delete/)).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('the mortgage prompt', () => {
  it('opens the mortgage form after a purchase with a loan is saved', async () => {
    await openNewPropertyForm();
    await fillRequiredFields();
    await pressButton('Save property');

    await pressButton('Add its mortgage');

    expect(screen.getByRole('button', {name: 'Save mortgage'})).toBeOnTheScreen();
  });

  it('is absent after a cash purchase is saved', async () => {
    await openNewPropertyForm();
    await fillRequiredFields();
    await fillFields({Deposit: '250000'});

    await pressButton('Save property');

    expect(screen.getByRole('heading', {name: '2 Mill Lane'})).toBeOnTheScreen();
    expect(screen.queryByText('Add its mortgage')).not.toBeOnTheScreen();
  });
});
