"""What a creator has earned, where it is paid to, and each payout."""
