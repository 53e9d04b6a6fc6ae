import { useState } from 'react';
import { FlatList } from 'react-native';

import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { formatProposalText, renderProposal } from '../../documents/proposal';
import OptionRow from './OptionRow';
import ProposalButtons from './ProposalButtons';

const MAX_OPTION_COUNT = 5;

/**
 * Picks up to five search results to share with a customer.
 * @param {import('../../documents/proposal').Proposal} props.proposal Its `options` are all candidates.
 */
export default function ProposalSheet({ proposal, onClose }) {
  // Results that arrive later would move the rows under the agent's finger.
  const [candidates] = useState(proposal.options);
  const [options, setOptions] = useState([]);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const chosenProposal = {
    ...proposal,
    options: candidates.filter(option => options.includes(option)),
  };

  function toggleOption(option) {
    const newOptions = options.includes(option)
      ? options.filter(other => other !== option)
      : [...options, option];
    setIsOverLimit(newOptions.length > MAX_OPTION_COUNT);
    setOptions(newOptions.slice(0, MAX_OPTION_COUNT));
  }

  return (
    <Sheet
      title="Share quote"
      subtitle={`${options.length} of ${MAX_OPTION_COUNT} chosen · selling prices only`}
      isFullHeight
      onClose={onClose}
      footer={
        <ProposalButtons
          title={proposal.title}
          formatText={branding => formatProposalText({ proposal: chosenProposal, branding })}
          renderPdf={branding => renderProposal({ proposal: chosenProposal, branding })}
          disabledReason={options.length === 0 && 'Choose at least one to share.'}
          onShared={onClose}
        />
      }
    >
      <FlatList
        data={candidates}
        extraData={options}
        keyExtractor={option => option.key}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: option }) => (
          <OptionRow
            option={option}
            isSelected={options.includes(option)}
            onPress={() => toggleOption(option)}
          />
        )}
      />
      {isOverLimit && <Notice>A quote holds up to {MAX_OPTION_COUNT}. Untick one first.</Notice>}
    </Sheet>
  );
}
