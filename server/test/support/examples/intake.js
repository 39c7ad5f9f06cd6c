export async function furnish(_practice) {
  return { examples: {}, takenIds: {} };
}

export async function addToFormerClient(_former) {}
