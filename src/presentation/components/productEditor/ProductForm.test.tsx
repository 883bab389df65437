import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  type Handlers,
} from '../../../../tests/support/FakeApiServer';
import { renderComponent } from '../../../../tests/support/renderComponent';
import { SAMPLE_IMAGE } from '../../../../tests/support/sampleImage';
import { SAMPLE_CREATOR_PRODUCT } from '../../../../tests/support/sampleProduct';
import { createProductValues } from '../../../domain/forms/productForm';
import { ProductForm } from './ProductForm';

const SAVE_ROUTE = 'PUT /products/product-1';
const UPLOAD_ROUTE = 'POST /media';
const UPLOAD_RESPONSE = { body: { id: 'uploaded' } };
const STOCK_CONFLICT = buildErrorResponse(409, {
  code: 'stock_changed',
  fieldErrors: { 'variants.0.stock': 'The stock is now 4.' },
  currentStockByVariantId: { 'variant-1': 4 },
});

async function renderProductForm(handlers: Handlers = {}) {
  const onSaved = jest.fn();
  const { user, device, server } = await renderComponent(
    <ProductForm
      title="Edit product"
      product={SAMPLE_CREATOR_PRODUCT}
      defaultValues={createProductValues(SAMPLE_CREATOR_PRODUCT)}
      onSaved={onSaved}
    />,
    {
      role: 'creator',
      handlers: {
        [SAVE_ROUTE]: () => ({}),
        [UPLOAD_ROUTE]: () => UPLOAD_RESPONSE,
        ...handlers,
      },
    },
  );

  /** Returns the body of the request. */
  async function saveProduct() {
    await user.pressButton('Save');
    await waitFor(() => expect(onSaved).toHaveBeenCalled());
    return server.getRequests(SAVE_ROUTE).pop()?.body;
  }

  return { user, device, saveProduct };
}

function rejectFields(fieldErrors: Record<string, string>): Handlers {
  return { [SAVE_ROUTE]: () => buildErrorResponse(422, { fieldErrors }) };
}

it('repeats the id of a new product after a lost response', async () => {
  const createRoute = 'POST /products';
  const { user, server } = await renderComponent(
    <ProductForm
      title="New product"
      defaultValues={createProductValues(SAMPLE_CREATOR_PRODUCT)}
      onSaved={jest.fn()}
    />,
    {
      role: 'creator',
      handlers: { [createRoute]: () => buildErrorResponse(504) },
    },
  );

  await user.pressButton('Publish');
  await screen.findByText('Error 504');
  await user.pressButton('Publish');
  await waitFor(() => expect(server.getRequests(createRoute)).toHaveLength(2));

  const [firstRequest, retry] = server.getRequests(createRoute);
  expect(firstRequest?.body).toHaveProperty('id', expect.any(String));
  expect(retry?.body).toEqual(firstRequest?.body);
});

describe('images', () => {
  it('saves an image whose upload succeeds on retry', async () => {
    const { user, saveProduct } = await renderProductForm({
      [UPLOAD_ROUTE]: jest
        .fn()
        .mockReturnValueOnce(buildErrorResponse(503))
        .mockReturnValue(UPLOAD_RESPONSE),
    });

    await user.pressButton('Add photos');
    await user.pressButton('Retry upload');
    await screen.findByLabelText('Photo 3');

    expect(await saveProduct()).toMatchObject({
      imageIds: ['front', 'back', 'uploaded'],
    });
  });

  it('moves an image to the front', async () => {
    const { user, saveProduct } = await renderProductForm();

    await user.pressButton('Photo 2');
    await user.pressButton('Use as cover');

    expect(await saveProduct()).toMatchObject({ imageIds: ['back', 'front'] });
  });

  it('removes an image', async () => {
    const { user, saveProduct } = await renderProductForm();

    await user.pressButton('Photo 1');
    await user.pressButton('Remove');

    expect(await saveProduct()).toMatchObject({ imageIds: ['back'] });
  });

  it('stops at 8 images', async () => {
    const { user, device } = await renderProductForm();
    device.imagePicker.pickImages.mockImplementation(async maxImageCount => ({
      status: 'picked',
      images: Array(maxImageCount).fill(SAMPLE_IMAGE),
    }));

    await user.pressButton('Add photos');
    await screen.findByLabelText('Photo 8');

    expect(screen.getAllByLabelText(/^Photo \d/)).toHaveLength(8);
    expect(screen.queryByLabelText('Add photos')).toBeNull();
  });

  it('opens Settings after photo access is denied', async () => {
    const { user, device } = await renderProductForm();
    device.imagePicker.pickImages.mockResolvedValue({
      status: 'permissionDenied',
    });

    await user.pressButton('Add photos');
    await user.pressButton('Open Settings');

    expect(device.imagePicker.openPermissionSettings).toHaveBeenCalled();
  });
});

describe('variants', () => {
  it('resends the typed stock with the current loadedStock after a conflict', async () => {
    const { user, saveProduct } = await renderProductForm({
      [SAVE_ROUTE]: jest
        .fn()
        .mockReturnValueOnce(STOCK_CONFLICT)
        .mockReturnValue({}),
    });

    await user.fillField('Stock', '12');
    await user.pressButton('Save');
    await screen.findByText('The stock is now 4.');

    expect(await saveProduct()).toMatchObject({
      variants: [{ id: 'variant-1', stock: 12, loadedStock: 4 }],
    });
  });

  it('turns the only variant into the first size', async () => {
    const { user, saveProduct } = await renderProductForm();

    await user.chooseOption(/^Premium/);
    await user.pressButton('Add sizes S to XL');

    expect(await saveProduct()).toMatchObject({
      variants: [
        { id: 'variant-1', label: 'S' },
        { id: null, label: 'M' },
        { id: null, label: 'L' },
        { id: null, label: 'XL' },
      ],
    });
  });

  it("shows the server's error for the whole list", async () => {
    const { user } = await renderProductForm(
      rejectFields({ variants: "You can't remove M." }),
    );

    await user.pressButton('Save');

    expect(await screen.findByText("You can't remove M.")).toBeOnTheScreen();
  });
});

describe('customs', () => {
  it('clears its error when international sale is turned off', async () => {
    const { user } = await renderProductForm(
      rejectFields({ tariffCode: 'Choose one.' }),
    );
    await user.pressButton('Save');
    await screen.findByText('Choose one.');

    fireEvent(
      screen.getByLabelText('Sell internationally'),
      'valueChange',
      false,
    );

    await waitFor(() =>
      expect(screen.queryByText('Choose one.')).not.toBeOnTheScreen(),
    );
  });

  it('saves the tariff code of a preset', async () => {
    const items = [{ label: 'Vinyl record', tariffCode: '852380' }];
    const { user, saveProduct } = await renderProductForm({
      'GET /tariff-presets': () => ({ body: { items } }),
    });

    await user.pressButton(/^Customs category/);
    await user.chooseOption('Vinyl record · 8523.80');

    expect(await saveProduct()).toMatchObject({ tariffCode: '852380' });
  });
});

describe('release section', () => {
  it('starts collapsed', async () => {
    await renderProductForm();

    expect(
      screen.getByRole('button', { name: /^Make it a drop/ }),
    ).toBeCollapsed();
  });

  it('expands when one of its fields has an error', async () => {
    const { user } = await renderProductForm(
      rejectFields({ editionSize: 'Too small.' }),
    );

    await user.pressButton('Save');

    expect(await screen.findByText('Too small.')).toBeOnTheScreen();
  });

  it('saves its values after it is collapsed again', async () => {
    const { user, saveProduct } = await renderProductForm();

    await user.pressButton(/^Make it a drop/);
    await user.fillField('Edition size', '200');
    await user.pressButton(/^Make it a drop/);

    expect(await saveProduct()).toMatchObject({ editionSize: 200 });
  });
});
