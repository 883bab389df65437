"""Reports and checks that span the accounting packages."""
