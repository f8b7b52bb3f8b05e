// Without this, Google's auth library probes the Compute Engine metadata address when it loads.
process.env.METADATA_SERVER_DETECTION = 'none';
