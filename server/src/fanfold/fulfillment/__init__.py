"""Premium stock on its way to and in the warehouse, and the documents of every parcel."""
