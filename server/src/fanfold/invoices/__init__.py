"""Invoices and credit notes from the platform company to buyers."""
