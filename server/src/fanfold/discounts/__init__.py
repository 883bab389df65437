"""A shop's discount codes and the counting of their uses."""
