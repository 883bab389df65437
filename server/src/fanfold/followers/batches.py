# A handler queues this many emails and then its own continuation. The outbox is first in, first
# out, so a sign-in code waits behind one batch and not behind every follower of a large shop.
EMAIL_BATCH_SIZE = 25
