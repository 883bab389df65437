"""Records of money that buyers pay and get back."""
