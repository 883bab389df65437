"""The queries of `verify_ledger`. Each selects a subject, an expected and an actual value.

A query is one statement and so reads one snapshot, which makes it safe on a live database.
"""

PAYMENT_TOTALS = """
    SELECT 'payment ' || payments.id, payments.total_minor, sum(orders.total_minor)
    FROM payments
    LEFT JOIN orders ON orders.payment_id = payments.id AND orders.currency = payments.currency
    GROUP BY payments.id
"""

# Collected money either paid the orders or, if it arrived late, is refunded without an order.
COLLECTIONS = """
    SELECT 'payment ' || payments.id,
        CASE WHEN collected_at IS NULL THEN 0 ELSE total_minor END,
        coalesce(sum(uses.amount_minor), 0)
    FROM payments
    LEFT JOIN (
        SELECT payment_id, total_minor AS amount_minor FROM orders WHERE paid_at IS NOT NULL
        UNION ALL
        SELECT payment_id, amount_minor FROM refunds
        WHERE NOT EXISTS (SELECT FROM order_refunds WHERE refund_id = refunds.id)
    ) AS uses ON uses.payment_id = payments.id
    WHERE status != 'failed'
        OR NOT EXISTS (SELECT FROM payment_reversals WHERE payment_id = payments.id)
    GROUP BY payments.id
"""

EXCESS_REFUNDS = """
    SELECT 'payment ' || payments.id, 0, greatest(sum(amount_minor) - total_minor, 0)
    FROM payments
    JOIN refunds ON refunds.payment_id = payments.id
    GROUP BY payments.id
"""

REFUND_AMOUNTS = """
    SELECT 'refund ' || refunds.id, order_refunds.total_minor, refunds.amount_minor
    FROM order_refunds
    JOIN refunds ON refunds.id = order_refunds.refund_id
"""

# An order that was cancelled before the reversal has nothing left to reverse.
REVERSALS = """
    SELECT 'order ' || orders.id, count(payment_reversals.payment_id), count(reversed_at)
    FROM orders
    LEFT JOIN payment_reversals USING (payment_id)
    WHERE status IN ('paid', 'shipped', 'delivered') OR reversed_at IS NOT NULL
    GROUP BY orders.id
"""

# The full join finds missing entries and entries without a source alike.
LEDGER_ENTRIES = """
    WITH expected (type, source_id, shop_id, currency, amount_minor) AS (
        SELECT 'sale', id, shop_id, listing_currency, earnings_minor
        FROM orders WHERE paid_at IS NOT NULL
        UNION ALL
        SELECT 'refund', order_refunds.id, shop_id, listing_currency, -order_refunds.earnings_minor
        FROM order_refunds JOIN orders ON orders.id = order_id
        UNION ALL
        SELECT 'reversal', orders.id, shop_id, listing_currency,
            coalesce(sum(order_refunds.earnings_minor), 0) - orders.earnings_minor
        FROM orders LEFT JOIN order_refunds ON order_id = orders.id
        WHERE reversed_at IS NOT NULL GROUP BY orders.id
        UNION ALL
        SELECT 'payout', id, shop_id, currency, -amount_minor FROM payouts
        UNION ALL
        SELECT 'payout_failure', id, shop_id, currency, amount_minor
        FROM payouts WHERE status = 'failed'
    )
    SELECT concat_ws(' ', currency, type, source_id, 'of shop', shop_id),
        expected.amount_minor, ledger_entries.amount_minor
    FROM expected
    FULL JOIN ledger_entries USING (type, source_id, shop_id, currency)
"""

LEDGER_CHECKPOINTS = """
    WITH expected AS (
        SELECT shop_id, currency, max(id) AS last_entry_id, sum(amount_minor) AS amount_minor
        FROM ledger_entries
        WHERE id <= (SELECT max(last_entry_id) FROM ledger_checkpoints)
        GROUP BY shop_id, currency
    )
    SELECT concat_ws(' ', currency, 'up to entry', last_entry_id, 'of shop', shop_id),
        expected.amount_minor, ledger_checkpoints.amount_minor
    FROM expected
    FULL JOIN ledger_checkpoints USING (shop_id, currency, last_entry_id)
"""

EARNINGS_HOLDS = """
    SELECT 'order ' || orders.id,
        (SELECT count(*) FROM order_returns WHERE order_id = orders.id AND status = 'requested'),
        open_return_count
    FROM orders
    LEFT JOIN earnings_holds ON earnings_holds.order_id = orders.id
    WHERE paid_at IS NOT NULL
"""

BANK_BOOKINGS = """
    SELECT type || ' ' || source_id, bank_instructions.amount_minor, settled.amount_minor
    FROM bank_instructions
    LEFT JOIN (
        SELECT id, total_minor AS amount_minor FROM payments WHERE collected_at IS NOT NULL
        UNION ALL
        SELECT id, amount_minor FROM refunds WHERE status = 'completed'
        UNION ALL
        SELECT id, amount_minor FROM payouts WHERE status = 'paid'
    ) AS settled ON settled.id = source_id
    WHERE status = 'booked'
"""

# A worker issues documents, so one may still be missing for an event after `:invoice_cutoff`.
INVOICES = """
    WITH expected (type, source_id, currency, total_minor, vat_minor, occurred_at) AS (
        SELECT 'invoice', id, currency, total_minor, vat_minor, paid_at
        FROM orders WHERE paid_at IS NOT NULL
        UNION ALL
        SELECT 'credit_note', order_refunds.id, currency,
            -order_refunds.total_minor, -order_refunds.vat_minor, order_refunds.created_at
        FROM order_refunds JOIN orders ON orders.id = order_id
        UNION ALL
        SELECT 'credit_note', orders.id, currency,
            coalesce(sum(order_refunds.total_minor), 0) - orders.total_minor,
            coalesce(sum(order_refunds.vat_minor), 0) - orders.vat_minor,
            reversed_at
        FROM orders LEFT JOIN order_refunds ON order_id = orders.id
        WHERE reversed_at IS NOT NULL GROUP BY orders.id
        HAVING coalesce(sum(order_refunds.total_minor), 0) != orders.total_minor
    )
    SELECT concat_ws(' ', currency, amounts.name, 'of the', type, 'for', source_id),
        amounts.expected_minor, amounts.actual_minor
    FROM expected
    FULL JOIN invoices USING (type, source_id, currency)
    CROSS JOIN LATERAL (
        VALUES ('total', expected.total_minor, invoices.total_minor),
            ('VAT', expected.vat_minor, invoices.vat_minor)
    ) AS amounts (name, expected_minor, actual_minor)
    WHERE invoices.id IS NOT NULL OR occurred_at <= :invoice_cutoff
"""

INVOICE_NUMBERS = """
    SELECT 'series ' || prefix, issued_count, count(invoices.id)
    FROM invoice_series
    LEFT JOIN invoices ON starts_with(number, prefix || '-')
    GROUP BY prefix
"""

QUERY_BY_CHECK_NAME = {
    "payment_totals": PAYMENT_TOTALS,
    "collections": COLLECTIONS,
    "excess_refunds": EXCESS_REFUNDS,
    "refund_amounts": REFUND_AMOUNTS,
    "reversals": REVERSALS,
    "ledger_entries": LEDGER_ENTRIES,
    "ledger_checkpoints": LEDGER_CHECKPOINTS,
    "earnings_holds": EARNINGS_HOLDS,
    "bank_bookings": BANK_BOOKINGS,
    "invoices": INVOICES,
    "invoice_numbers": INVOICE_NUMBERS,
}
