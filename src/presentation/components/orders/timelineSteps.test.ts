import type { OrderStatus } from '../../../data/api/generated/types';
import { buildTimelineSteps } from './timelineSteps';

function buildHistory(...statuses: OrderStatus[]) {
  return {
    status: statuses.at(-1)!,
    timeline: statuses.map(status => ({
      status,
      occurredAt: '2020-01-05T09:12:00',
    })),
    cancellationSource: null,
  };
}

it('lists the past events and then the remaining steps', () => {
  expect(
    buildTimelineSteps(buildHistory('pending_payment', 'paid', 'shipped')),
  ).toEqual([
    { title: 'Ordered', detail: '5 Jan 2020, 09:12', status: 'done' },
    { title: 'Paid', detail: '5 Jan 2020, 09:12', status: 'done' },
    { title: 'Shipped', detail: '5 Jan 2020, 09:12', status: 'done' },
    { title: 'Delivered', detail: 'On its way', status: 'upcoming' },
  ]);
});

it('names the payment method if the order has one', () => {
  const steps = buildTimelineSteps({
    ...buildHistory('pending_payment', 'paid'),
    paymentMethod: 'card',
  });

  expect(steps[1]?.title).toBe('Paid by card');
});

it('ends with who cancelled the order', () => {
  const steps = buildTimelineSteps({
    ...buildHistory('pending_payment', 'paid', 'cancelled'),
    cancellationSource: 'creator',
  });

  expect(steps.at(-1)?.title).toBe('Cancelled by the shop');
});

it('has no remaining steps after a failed payment', () => {
  const steps = buildTimelineSteps(buildHistory('pending_payment', 'failed'));

  expect(steps.map(step => step.title)).toEqual(['Ordered', 'Not paid']);
});
