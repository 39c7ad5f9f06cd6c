export async function furnish({ api, mark, client }) {
  const add = (fullName, preferences) => api.createClient({ fullName: `${mark} ${fullName}`, preferences });
  const [twin, kept] = [await add('Jo', 'Quiet'), await add('Joanne', 'Warm')];
  return {
    examples: {
      getClientRecord: { id: client.id },
      mergeClient: { id: twin.id, intoId: kept.id, version: 1, intoVersion: 1 },
    },
  };
}

export async function addToFormerClient({ api, mark, clientId }) {
  const twin = await api.createClient({
    fullName: `${mark} twin`,
    email: `${mark}.twin@example.com`,
    alert: `${mark} allergy`,
    address: `${mark} Road`,
    emergencyContact: `${mark} partner`,
  });
  await api.mergeClient({ id: twin.id, intoId: clientId });
}
